import type { PhotoLibrary } from './photoLibrary.types';

export const photoLibrary: PhotoLibrary = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
      const finish = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? { outcome: 'picked', photo: { uri: URL.createObjectURL(file), isMirrored: false } }
            : { outcome: 'cancelled' },
        );
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      // Safari fires no event on an input outside the page.
      document.body.append(input);
      input.click();
    }),
};
