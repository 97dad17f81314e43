import type { PermissionStatus } from 'react-native-vision-camera';
import { appFolder } from './appFolder';
import { registerHybridObject } from './nitro';

interface Output {
  formats?: string[];
  onBarcodeScanned?(barcodes: object[]): void;
}

const running = new Set<{ outputs: Output[]; position?: string }>();

const defaults = () => ({
  permission: 'not-determined' as PermissionStatus,
  /** What the user does with the prompt. After Android's first refusal the status stays `not-determined`. */
  promptAnswer: 'allow' as 'allow' | 'deny' | 'denyOnce',
  prompts: 0,
  isFitted: true,
  /** False for a camera that another app holds. */
  works: true,
  /** The JPEG in front of the lens. */
  scene: null as Uint8Array | null,
  /** Photos that were taken and not released. */
  openPhotos: 0,
});

/** The phone's cameras, behind the real JavaScript of vision-camera and its barcode scanner. */
export const camera = {
  ...defaults(),

  get isRunning() {
    return running.size > 0;
  },

  /** One frame in which a running scanner finds these codes. */
  showBarcodes(values: string[], format = 'code-128'): void {
    for (const output of [...running].flatMap((session) => session.outputs)) {
      if (output.formats?.includes(format)) {
        output.onBarcodeScanned?.(values.map((value) => ({ format, rawValue: value, displayValue: value })));
      }
    }
  },
};

beforeEach(() => {
  Object.assign(camera, defaults());
  running.clear();
});

const noListener = () => ({ remove() {} });

function createSession() {
  const onStarted = new Set<() => void>();
  const session = {
    outputs: [] as Output[],
    position: undefined as string | undefined,
    async configure([connection]: { input: string | { position: string }; outputs: { output: Output }[] }[]) {
      session.outputs = connection?.outputs.map(({ output }) => output) ?? [];
      if (!connection) return [];
      if (camera.permission !== 'authorized') throw new Error('Camera permission has not been granted');
      if (!camera.isFitted || !camera.works) throw new Error('No camera is available');
      session.position = typeof connection.input === 'string' ? connection.input : connection.input.position;
      return [{ dispose() {}, addSubjectAreaChangedListener: noListener, async setTorchMode() {} }];
    },
    async start() {
      running.add(session);
      onStarted.forEach((listener) => listener());
    },
    stop: async () => void running.delete(session),
    dispose() {},
    addOnStartedListener(listener: () => void) {
      onStarted.add(listener);
      return { remove: () => onStarted.delete(listener) };
    },
    addOnStoppedListener: noListener,
    addOnErrorListener: noListener,
    addOnInterruptionStartedListener: noListener,
    addOnInterruptionEndedListener: noListener,
  };
  return session;
}

function createPhotoOutput({ containerFormat }: { containerFormat: string }) {
  const output = {
    async capturePhoto() {
      const session = [...running].find(({ outputs }) => outputs.includes(output as Output));
      if (!session || !camera.scene) throw new Error('Photo Output is not yet attached to the CameraSession!');
      if (containerFormat !== 'jpeg') throw new Error(`Unexpected format ${containerFormat}`);
      // The sensor lies on its side. The turn, and a selfie's mirroring, are only written into the Exif data.
      const isMirrored = session.position === 'front';
      const file = await require('sharp')(camera.scene)
        .rotate(270)
        .withMetadata({ orientation: isMirrored ? 5 : 6 })
        .toBuffer();
      camera.openPhotos++;
      return {
        isMirrored,
        saveToTemporaryFileAsync: async () => appFolder.writeTemporary(file),
        dispose: () => void camera.openPhotos--,
      };
    },
  };
  return output;
}

const devices = ['front', 'back'].map((position) => ({ id: position, position, physicalDevices: [], hasTorch: false }));
const fitted = () => (camera.isFitted ? devices : []);

registerHybridObject('CameraFactory', {
  get cameraPermissionStatus() {
    return camera.permission;
  },
  async requestCameraPermission() {
    if (camera.permission === 'not-determined') {
      camera.prompts++;
      camera.permission = ({ allow: 'authorized', deny: 'denied', denyOnce: 'not-determined' } as const)[
        camera.promptAnswer
      ];
    }
    return camera.permission === 'authorized';
  },
  createDeviceFactory: async () => ({
    get cameraDevices() {
      return fitted();
    },
    getDefaultCamera: (position: string) => fitted().find((device) => device.position === position),
    addOnCameraDevicesChangedListener: noListener,
  }),
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({}),
  createPhotoOutput,
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
});
registerHybridObject('FrameConverter', {});
registerHybridObject('BarcodeScannerFactory', {
  createBarcodeScannerOutput: (options: Output & { barcodeFormats: string[] }): Output => ({
    formats: options.barcodeFormats,
    onBarcodeScanned: options.onBarcodeScanned,
  }),
});
