// Stands in for expo-camera. Like it, a recording writes to the cache from the moment it starts.
import { createPermissionHook } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Component } from 'react';

export const camera = {
  reset: () =>
    Object.assign(camera, { isPermitted: true, isFree: true, props: null, recording: null }),
};

const permission = async () => ({ granted: camera.isPermitted });

export const useCameraPermissions = createPermissionHook({
  getMethod: permission,
  requestMethod: permission,
});

export class CameraView extends Component {
  async componentDidMount() {
    camera.props = this.props;
    await Promise.resolve();
    if (camera.isFree) this.props.onCameraReady();
    else this.props.onMountError({ message: 'Camera in use' });
  }
  componentWillUnmount() {
    camera.props = null;
    camera.recording?.fail();
  }
  recordAsync() {
    const file = new File(Paths.cache, 'Camera', `${Date.now()}.mov`);
    file.create({ intermediates: true });
    return new Promise((resolve, reject) => {
      camera.recording = {
        finish: () => resolve({ uri: file.uri }),
        fail: () => reject(new Error('Video recording failed')),
      };
    }).finally(() =>
      Object.assign(camera, { recording: null, stoppedAt: performance.now() / 1000 }),
    );
  }
  stopRecording() {
    camera.recording?.finish();
  }
  render() {
    return null;
  }
}
