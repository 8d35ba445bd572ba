import {createContext, useContext} from 'react';

/**
 * The device contract. An entry point builds one `devices` object and passes it
 * to App: index.js passes the phone's implementations from src/services.
 *
 * poseSource
 *   loadModels()   Resolves when both pose models are ready. Idempotent after
 *                  success; after a rejection, the next call retries.
 *   start(onReading, onError, {canSkipFrames})
 *                  Turns the camera on, replacing any earlier callbacks. Calls
 *                  onReading(PoseReading) at least twice a second, also when
 *                  nobody is in view. Calls onError(error), where error.code is
 *                  a POSE_ERROR value. With canSkipFrames false (default true),
 *                  every reading comes from a fresh model run.
 *   stop()         Turns the camera off, also if start() has not taken effect
 *                  yet. No callback runs afterwards.
 *   CameraView     Component with the props {isPreviewVisible, style}. Frames
 *                  flow only while one instance is mounted.
 *
 * camera
 *   hasPermission()      Promise<boolean>. Never shows a dialog.
 *   requestPermission()  Promise<boolean>. May show the system dialog.
 *   hasFrontCamera()     Promise<boolean>.
 *   openSettings()       Opens the app's page in the system settings.
 *
 * tone       playCue(cue): Promise. `cue` is a CUE value. Rejects on failure.
 * haptics    playCue(cue).
 * speech     speakText(text): Promise. Rejects if offline speech is unavailable.
 * keepAwake  setEnabled(isEnabled).
 * battery    getStatus(): Promise<{level, isUnplugged}>. `level` is 0 to 1, or
 *            negative when unknown.
 * appState   addListener(listener) calls listener(isForeground) on each move to
 *            or from the background, and returns a function that removes it.
 *
 * clock
 *   getMonotonicMs()                 Never decreases; may stop during sleep.
 *   getWallMs()                      Unix time; may jump in either direction.
 *   startTicker(onTick, intervalMs)  Returns a function that stops the ticker.
 *   uses24HourFormat()               The system's 12/24-hour setting.
 *
 * storage    AsyncStorage's getItem, setItem, getAllKeys and multiRemove.
 *
 * A PoseReading is {timestamp, landmarks, side, invalidReason}:
 *   timestamp      Milliseconds on clock.getMonotonicMs().
 *   landmarks      {ear, shoulder, hip}, each {x, y, confidence}. x and y are
 *                  fractions of the upright frame's longer side; y points down.
 *   side           The side nearest the camera: 'right' faces +x, 'left' -x.
 *   invalidReason  null, 'nobody', 'standing', 'not_side_on' or
 *                  'phone_sideways'. A hidden landmark has a confidence below
 *                  0.5 instead.
 */
export const DevicesContext = createContext(null);

export const useDevices = () => useContext(DevicesContext);
