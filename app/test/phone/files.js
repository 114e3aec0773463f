import { basename, dirname } from 'node:path/posix';

import { emitterMethods } from './emitter';

const FOLDER = Symbol('folder');

/** @dr.pogodin/react-native-fs over a disk in memory. A file's content is text. */
export function fakeFiles(isIos) {
  const home = isIos ? '/var/mobile/Containers/Data/Application/APP' : '/data/user/0/app';
  const documents = `${home}/${isIos ? 'Documents' : 'files'}`;
  const caches = `${home}/${isIos ? 'Library/Caches' : 'cache'}`;
  const temporary = isIos ? `${home}/tmp` : caches;
  const entries = new Map([documents, caches, temporary].map(path => [path, FOLDER]));

  function read(path) {
    if (!entries.has(path)) throw Object.assign(new Error(`ENOENT: ${path}`), { code: 'ENOENT' });
    return entries.get(path);
  }
  function write(path, content) {
    read(dirname(path));
    entries.set(path, content);
  }
  function mkdir(path) {
    if (path !== '/') mkdir(dirname(path));
    entries.set(path, FOLDER);
  }

  return {
    documents,
    caches,
    temporary,
    read,
    write,
    mkdir,
    paths: () => [...entries.keys()].filter(path => entries.get(path) !== FOLDER).sort(),
    modules: {
      ReactNativeFs: {
        ...emitterMethods,
        getConstants: () => ({ DocumentDirectoryPath: documents, CachesDirectoryPath: caches }),
        exists: async path => entries.has(path),
        mkdir: async path => mkdir(path),
        writeFile: async (path, base64) => write(path, atob(base64)),
        async readDir(folder) {
          read(folder);
          const paths = [...entries.keys()].filter(path => dirname(path) === folder);
          return paths.map(path => ({ path, name: basename(path) }));
        },
        moveFile: jest.fn(async (from, to) => {
          if (isIos && entries.has(to)) throw new Error(`${to} already exists`);
          write(to, read(from));
          entries.delete(from);
        }),
        async unlink(target) {
          read(target);
          for (const path of entries.keys()) {
            if (path === target || path.startsWith(`${target}/`)) entries.delete(path);
          }
        },
      },
    },
  };
}
