/** Joins the parts of a metadata line that are present. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}
