/** Lower case ASCII words; `đ` and `dj` are the same. */
export function listFoldedWords(text) {
  return (
    text
      .toLowerCase()
      .replace(/đ/g, 'dj')
      .normalize('NFD')
      .replace(/[\p{M}'’]/gu, '')
      .match(/[\p{L}\d]+/gu) ?? []
  );
}

export function foldText(text) {
  return listFoldedWords(text).join(' ');
}
