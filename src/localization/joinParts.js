// The no-break space keeps the dot from starting a line.
const SEPARATOR = '\u00a0· ';

/** Joins the parts of a metadata line that are present. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(SEPARATOR);
}
