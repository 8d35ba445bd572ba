import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {useDevices} from '../context/DevicesContext';
import {selectIsForeground} from '../store/lifecycle/slice';

const checkCameraAccess = async ({camera, poseSource}) => {
  if (!(await camera.hasPermission())) {
    return 'denied';
  }
  if (!(await camera.hasFrontCamera())) {
    return 'noCamera';
  }
  return poseSource.loadModels().then(
    () => 'ready',
    () => 'detectorFailed',
  );
};

const ensurePermissionRequested = async (camera) =>
  (await camera.hasPermission()) || camera.requestPermission();

/**
 * Returns {status, retry}. The status is checking, denied, noCamera,
 * detectorFailed or ready, and is checked again on return to the foreground.
 */
const useCameraAccess = ({shouldRequestPermission}) => {
  const devices = useDevices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState('checking');
  const [attemptCount, setAttemptCount] = useState(0);
  // Android's dialog itself changes the app state, so it opens once per mount.
  const permissionRequest = useRef(null);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    let isCurrent = true;
    const updateStatus = async () => {
      if (shouldRequestPermission && !permissionRequest.current) {
        permissionRequest.current = ensurePermissionRequested(devices.camera);
      }
      // A failed request leaves the permission missing, which shows as denied.
      await Promise.allSettled([permissionRequest.current]);
      const nextStatus = await checkCameraAccess(devices);
      if (isCurrent) {
        setStatus(nextStatus);
      }
    };
    updateStatus();
    return () => {
      isCurrent = false;
    };
  }, [devices, isForeground, shouldRequestPermission, attemptCount]);

  const retry = () => {
    setStatus('checking');
    setAttemptCount(attemptCount + 1);
  };

  return {status, retry};
};

export default useCameraAccess;
