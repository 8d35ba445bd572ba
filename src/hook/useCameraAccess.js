import {useEffect, useRef, useState} from 'react';
import {useDevices} from '../context/DevicesContext';
import useIsScreenActive from './useIsScreenActive';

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
 * Returns {status, retryCheck}. The status is checking, denied, noCamera,
 * detectorFailed or ready, and is checked again whenever the screen becomes
 * active.
 */
const useCameraAccess = ({shouldRequestPermission}) => {
  const devices = useDevices();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState('checking');
  const [attemptCount, setAttemptCount] = useState(0);
  // Android's dialog itself changes the app state, so it opens once per mount.
  const permissionRequest = useRef(null);

  useEffect(() => {
    if (!isScreenActive) {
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
  }, [devices, isScreenActive, shouldRequestPermission, attemptCount]);

  const retryCheck = () => {
    setStatus('checking');
    setAttemptCount(attemptCount + 1);
  };

  return {status, retryCheck};
};

export default useCameraAccess;
