import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectHasReadError,
  selectHasWriteError,
} from '../../store/persistence/slice';
import {
  discardUnreadableRows,
  retryReads,
  retryWrites,
} from '../../store/persistence/thunks';
import commonWording from '../../variables/wording/common';
import ActionButton from '../Common/ActionButton';
import ConfirmDialog from '../Common/ConfirmDialog';
import Notice from '../Common/Notice';

const {storage: wording} = commonWording;

/** Shows failed writes, and failed reads unless `shouldShowReadError` is false. */
const StorageNotice = ({shouldShowReadError = true}) => {
  const dispatch = useDispatch();
  const hasWriteError = useSelector(selectHasWriteError);
  const hasReadError = useSelector(selectHasReadError);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {hasWriteError && (
        <Notice message={wording.writeError}>
          <ActionButton
            title={commonWording.retry}
            onPress={() => dispatch(retryWrites())}
          />
        </Notice>
      )}
      {hasReadError && shouldShowReadError && (
        <Notice message={wording.readError}>
          <ActionButton
            title={commonWording.retry}
            onPress={() => dispatch(retryReads())}
          />
          <ActionButton
            title={wording.discard}
            variant="quiet"
            onPress={() => setIsConfirming(true)}
          />
        </Notice>
      )}
      {isConfirming && (
        <ConfirmDialog
          wording={wording.discardDialog}
          confirmTitle={wording.discard}
          onConfirm={() => dispatch(discardUnreadableRows())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default StorageNotice;
