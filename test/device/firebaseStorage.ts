import { NativeModules } from 'react-native';

let origin: string | undefined;

// As the native SDKs do, it reads the object's metadata and builds the address from its download token.
NativeModules.NativeRNFBTurboStorage = {
  getConstants: () => ({ maxDownloadRetryTime: 0, maxOperationRetryTime: 0, maxUploadRetryTime: 0 }),
  useEmulator: (_app: string, host: string, port: number) => void (origin = `http://${host}:${port}`),
  async getDownloadURL(_app: string, url: string) {
    const [, bucket, key] = /^gs:\/\/([^/]+)\/(.+)$/.exec(url)!;
    const address = `${origin}/v0/b/${bucket}/o/${encodeURIComponent(key!)}`;
    const reply = await fetch(address);
    if (!reply.ok) throw Object.assign(new Error('No object exists.'), { userInfo: { code: 'object-not-found' } });
    const { downloadTokens } = (await reply.json()) as { downloadTokens: string };
    return `${address}?alt=media&token=${downloadTokens}`;
  },
};
