import {useState} from 'react';
import ActionButton from '../../../components/Common/ActionButton';
import FullPageMessage from '../../../components/Common/FullPageMessage';
import Page from '../../../components/Common/Page';
import calibrationWording from '../../../variables/wording/calibration';
import commonWording from '../../../variables/wording/common';
import promptWording from '../../../variables/wording/prompt';
import CalibrationProgress from './CalibrationProgress';

const FAILURE_MESSAGES = {
  ...commonWording.camera.poseError,
  visibility: calibrationWording.failure,
};

const CalibrationFlow = ({onSuccess}) => {
  const [failure, setFailure] = useState(null);

  if (failure) {
    return (
      <Page
        title={calibrationWording.title}
        actions={
          <ActionButton
            title={commonWording.retry}
            onPress={() => setFailure(null)}
          />
        }
      >
        <FullPageMessage
          iconName="eye-off"
          title={promptWording.calibrationFailed}
          message={FAILURE_MESSAGES[failure]}
        />
      </Page>
    );
  }
  return (
    <Page title={calibrationWording.title}>
      <CalibrationProgress onSuccess={onSuccess} onFailure={setFailure} />
    </Page>
  );
};

export default CalibrationFlow;
