import {View} from 'react-native';
import {POSE, createReading} from '../../simulation/readings';
import {useControls} from '../controls';
import {frameCanvas} from './videoFeed';

const SimulatedFigure = ({pose}) => {
  const {landmarks, side, invalidReason} = createReading(pose);
  const {ear, shoulder, hip} = landmarks;
  const kneeX = hip.x + (side === 'right' ? 0.24 : -0.24);

  return (
    <svg viewBox="0.07 0.14 0.75 1" fill="#858585" stroke="#858585">
      {!invalidReason && (
        <>
          <circle cx={ear.x} cy={ear.y - 0.03} r={0.07} stroke="none" />
          <polyline
            points={`${shoulder.x},${shoulder.y} ${hip.x},${hip.y + 0.08} ${kneeX},${hip.y + 0.08} ${kneeX},1.04`}
            fill="none"
            strokeWidth={0.11}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
    </svg>
  );
};

const attachFrameCanvas = (element) => {
  element?.append(frameCanvas);
};

const CameraView = ({isPreviewVisible, style}) => {
  const {input, pose} = useControls();

  return (
    <View style={style}>
      {isPreviewVisible && input === 'simulated' && (
        <div className="camera-preview">
          <SimulatedFigure pose={POSE[pose]} />
        </div>
      )}
      {isPreviewVisible && input !== 'simulated' && (
        <div className="camera-preview" ref={attachFrameCanvas} />
      )}
    </View>
  );
};

export default CameraView;
