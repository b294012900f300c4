import {logger} from '../logger';

// A 512 px PNG of one grey.
const BLANK_TILE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAgAAAAIAAQMAAADOtka5AAAAA1BMVEXi4d2yG1XQAAAANklEQVR42u3BAQEAAACCIP+vbkhAAQAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAB8G4IAAAFjdVCkAAAAAElFTkSuQmCC';

/** A grey tile on disk. As the lowest overlay it hides the platform's own base map. */
export function createBlankTile({fileSystem, getFileUri}) {
  const filePath = `${fileSystem.DocumentDirectoryPath}/blank-tile.png`;

  return {
    getUri: () => getFileUri(filePath),

    async initialize() {
      try {
        await fileSystem.writeFile(filePath, BLANK_TILE_BASE64, 'base64');
      } catch (error) {
        logger.warn('Failed to write the blank tile', error);
      }
    },
  };
}
