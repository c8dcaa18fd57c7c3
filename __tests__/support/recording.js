// Stand-ins for a phone's camera, compressor and files. The files are real ones, in a temporary folder.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { useEffect, useImperativeHandle, useRef } from 'react';

/** A test sets `allowed`, the `bytes` that a recording will hold, and `compressed`, what the compressor makes of it. */
export const lens = { allowed: false, bytes: null, compressed: null, options: null };

export const DEVICE_FOLDER = path.join(tmpdir(), `tonight-phone-${process.pid}`);

function newFile(name, bytes) {
  fs.mkdirSync(DEVICE_FOLDER, { recursive: true });
  fs.writeFileSync(path.join(DEVICE_FOLDER, name), bytes);
  return path.join(DEVICE_FOLDER, name);
}

const check = async () => ({ granted: lens.allowed });
const grant = async () => ({ granted: (lens.allowed = true) });

function CameraView({ ref, onCameraReady }) {
  const finish = useRef(null);
  useEffect(() => void onCameraReady(), [onCameraReady]);
  useImperativeHandle(ref, () => ({
    recordAsync(options) {
      lens.options = options;
      return new Promise((resolve) => (finish.current = resolve));
    },
    stopRecording: () => finish.current({ uri: newFile('recorded.mov', lens.bytes) }),
  }));
  return null;
}

export const cameraModule = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: check,
    getMicrophonePermissionsAsync: check,
    requestCameraPermissionsAsync: grant,
    requestMicrophonePermissionsAsync: grant,
  },
};

export const compressorModule = { Video: { compress: async () => newFile('compressed.mp4', lens.compressed) } };

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
    this.name = path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  create = () => fs.mkdirSync(this.uri, { recursive: true });
  list = () => fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  copy = (destination) => fs.promises.copyFile(this.uri, destination.uri);
  delete = () => fs.rmSync(this.uri);
}

export const fileSystemModule = { File: Entry, Directory: Entry, Paths: { document: DEVICE_FOLDER } };
