const DEFAULT_FREE_BYTES = 8 * 1024 ** 3;

export const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

export function concatenateBytes(parts) {
  const bytes = new Uint8Array(
    parts.reduce((byteCount, part) => byteCount + part.length, 0),
  );
  let byteOffset = 0;
  for (const part of parts) {
    bytes.set(part, byteOffset);
    byteOffset += part.length;
  }
  return bytes;
}

function createDiskError(code, path) {
  return Object.assign(new Error(`${code}: path=${path}`), {code});
}

/**
 * The synchronous storage under the fake file system. `files` maps an absolute
 * path to its bytes, or to null for a directory; `rootPath` always exists.
 */
export function createFakeDisk({rootPath, files, onChange}) {
  let freeBytes = DEFAULT_FREE_BYTES;

  const isDirectory = path => path === rootPath || files.get(path) === null;
  const hasEntry = path => path === rootPath || files.has(path);
  const getSize = path => files.get(path)?.length ?? 0;
  const listDescendants = path => {
    const prefix = `${path}/`;
    return [...files.keys()].filter(key => key.startsWith(prefix));
  };

  function requireEntry(path) {
    if (!hasEntry(path)) {
      throw createDiskError('ENOENT', path);
    }
  }

  function requireDirectory(path) {
    if (!isDirectory(path)) {
      throw createDiskError(hasEntry(path) ? 'ENOTDIR' : 'ENOENT', path);
    }
  }

  function rejectDirectory(path) {
    if (isDirectory(path)) {
      throw createDiskError('EISDIR', path);
    }
  }

  /** An undefined `value` removes the entry. */
  function setEntry(path, value) {
    freeBytes += getSize(path) - (value?.length ?? 0);
    if (value === undefined) {
      files.delete(path);
    } else {
      files.set(path, value);
    }
    onChange?.(path, value);
  }

  function makeDirectory(path) {
    if (!path.startsWith(rootPath)) {
      throw createDiskError('EACCES', path);
    }
    if (!hasEntry(path)) {
      makeDirectory(getParentPath(path));
      setEntry(path, null);
    }
    requireDirectory(path);
  }

  return {
    hasEntry,
    isDirectory,
    makeDirectory,
    getFreeBytes: () => freeBytes,
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },

    getSize(path) {
      requireEntry(path);
      return getSize(path);
    },

    listChildren(path) {
      requireDirectory(path);
      return listDescendants(path).filter(key => getParentPath(key) === path);
    },

    readFile(path) {
      requireEntry(path);
      rejectDirectory(path);
      return files.get(path);
    },

    /** A full disk keeps the bytes that fit, then throws. */
    writeFile(path, bytes) {
      requireDirectory(getParentPath(path));
      rejectDirectory(path);
      const availableBytes = freeBytes + getSize(path);
      if (bytes.length > availableBytes) {
        setEntry(path, bytes.slice(0, availableBytes));
        throw createDiskError('ENOSPC', path);
      }
      setEntry(path, bytes);
    },

    moveEntry(sourcePath, targetPath) {
      requireEntry(sourcePath);
      requireDirectory(getParentPath(targetPath));
      if (hasEntry(targetPath)) {
        throw createDiskError('EEXIST', targetPath);
      }
      const paths = [sourcePath, ...listDescendants(sourcePath)];
      const getNewPath = path => targetPath + path.slice(sourcePath.length);
      for (const path of paths) {
        files.set(getNewPath(path), files.get(path));
        files.delete(path);
      }
      // A rename is atomic, so no listener sees it half done.
      for (const path of paths) {
        onChange?.(path, undefined);
        onChange?.(getNewPath(path), files.get(getNewPath(path)));
      }
    },

    removeEntry(path) {
      requireEntry(path);
      [...listDescendants(path), path].forEach(key => setEntry(key, undefined));
    },
  };
}
