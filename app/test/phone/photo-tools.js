import { randomUUID } from 'node:crypto';

/** An image file's content on the fake disk. */
export const imageOf = (width, height, metadata) => JSON.stringify({ width, height, metadata });

const decode = content => (content.startsWith('{') ? JSON.parse(content) : null);

/** react-native-image-picker and @bam.tech/react-native-image-resizer. */
export function fakePhotoTools(isIos, files) {
  function copyToCache(content) {
    const prefix = isIos ? '' : 'rn_image_picker_lib_temp_';
    const path = `${files.temporary}/${prefix}${randomUUID()}.jpg`;
    files.write(path, content);
    return `file://${path}`;
  }

  function pick(isFromGallery, callback) {
    if (tools.errorCode) return callback({ errorCode: tools.errorCode });
    if (!tools.chosenFile) return callback({ didCancel: true });
    // Utils.getOriginalFilePath makes a second copy and forgets it.
    if (!isIos && isFromGallery) copyToCache(tools.chosenFile);
    const noSize = isIos ? 0 : -1;
    const { width = noSize, height = noSize } = decode(tools.chosenFile) ?? {};
    callback({ assets: [{ uri: copyToCache(tools.chosenFile), width, height }] });
  }

  async function createResizedImage(uri, maxWidth, maxHeight, ...options) {
    const [, , , onlyScaleDown, , outputFolder, keepMeta] = options;
    const image = decode(files.read(uri.replace('file://', '')));
    if (!image) throw new Error('Unable to load source image from path');
    const largestScale = onlyScaleDown ? 1 : Infinity;
    const scale = Math.min(maxWidth / image.width, maxHeight / image.height, largestScale);
    const [width, height] = [image.width, image.height].map(side => Math.round(side * scale));
    const path = `${outputFolder ?? files.caches}/${randomUUID()}.${isIos ? 'jpg' : 'JPEG'}`;
    files.write(path, imageOf(width, height, keepMeta ? image.metadata : undefined));
    return { path, uri: `file://${path}`, width, height };
  }

  const tools = {
    chosenFile: null,
    errorCode: null,
    modules: {
      ImagePicker: {
        launchCamera: jest.fn((_options, callback) => pick(false, callback)),
        launchImageLibrary: (_options, callback) => pick(true, callback),
      },
      ImageResizer: { createResizedImage },
    },
  };
  return tools;
}
