/** A cluster shows its exact count up to 9, and above that the highest step that it reaches. */
export const CLUSTER_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 500];

export function getClusterImageName(placeCount) {
  return `cluster-${CLUSTER_STEPS.filter(step => step <= placeCount).pop()}`;
}

export function getPinImageName({icon, gradient}) {
  return `pin-${gradient}-${icon}`;
}
