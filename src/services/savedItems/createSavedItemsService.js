import {v4 as createUuid} from 'uuid';
import * as z from 'zod/mini';
import {createStore} from '../createStore';

export const MAX_NOTE_LENGTH = 1000;

// A copy of the place, so that the item can still be shown after the place leaves the guide.
const savedPlaceSchema = z.object({
  id: z.string(),
  category: z.string(),
  subcategory: z.string(),
  nameRu: z.string(),
  nameEn: z.string(),
  lat: z.number(),
  lon: z.number(),
});

const favouriteSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  place: savedPlaceSchema,
  createdAt: z.string(),
});

const noteSchema = z.extend(favouriteSchema, {
  text: z.string(),
  updatedAt: z.string(),
});

/**
 * Favourites and notes, as maps by place id. Each item has its own storage key.
 * The state changes only after the write, so a rejection means nothing changed.
 */
export function createSavedItemsService({persistence, clock}) {
  const store = createStore({favourites: new Map(), notes: new Map()});

  const getIsoTime = () => new Date(clock.now()).toISOString();

  function createItem(place) {
    return {
      id: createUuid(),
      placeId: place.id,
      place: savedPlaceSchema.parse(place),
      createdAt: getIsoTime(),
    };
  }

  async function loadItems(collectionName, schema) {
    const items = await persistence.readValues(`${collectionName}/`, schema);
    store.setState({
      [collectionName]: new Map(items.map(item => [item.placeId, item])),
    });
  }

  async function writeItem(collectionName, item) {
    await persistence.writeValue(`${collectionName}/${item.placeId}`, item);
    store.setState({
      [collectionName]: new Map(store.getState()[collectionName]).set(
        item.placeId,
        item,
      ),
    });
  }

  /** An item saved for the same place since the deletion is newer, and stays. */
  async function restoreItem(collectionName, item) {
    if (!store.getState()[collectionName].has(item.placeId)) {
      await writeItem(collectionName, item);
    }
  }

  async function removeItem(collectionName, placeId) {
    await persistence.removeValue(`${collectionName}/${placeId}`);
    const items = new Map(store.getState()[collectionName]);
    items.delete(placeId);
    store.setState({[collectionName]: items});
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async initialize() {
      await Promise.all([
        loadItems('favourites', favouriteSchema),
        loadItems('notes', noteSchema),
      ]);
    },

    addFavourite: async place => writeItem('favourites', createItem(place)),
    removeFavourite: placeId => removeItem('favourites', placeId),
    restoreFavourite: favourite => restoreItem('favourites', favourite),

    async saveNote(place, text) {
      const trimmedText = text.trim();
      if (trimmedText.length === 0 || trimmedText.length > MAX_NOTE_LENGTH) {
        throw new RangeError(
          `text length must be 1 to ${MAX_NOTE_LENGTH}, actual ${trimmedText.length}`,
        );
      }
      const note = store.getState().notes.get(place.id) ?? createItem(place);
      await writeItem('notes', {
        ...note,
        text: trimmedText,
        updatedAt: getIsoTime(),
      });
    },
    removeNote: placeId => removeItem('notes', placeId),
    restoreNote: note => restoreItem('notes', note),
  };
}
