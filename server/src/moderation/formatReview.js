import {sanitizeLine, sanitizeText} from '../sanitizeText.js';
import {getLocalDate} from '../time.js';

/** Formats a review for a terminal. Its text is marked line by line, so it cannot pose as another review. */
export function formatReview(review) {
  const details = [
    getLocalDate(review.createdAt),
    `score ${review.score}`,
    review.priceLevel && `price level ${review.priceLevel}`,
    review.author && `by ${review.author}`,
  ];
  const headerLines = [
    `${review.placeName ?? 'Place no longer listed'} (${review.placeId})`,
    details.filter(Boolean).join(', '),
  ];
  const textLines = sanitizeText(review.text).split('\n').filter(Boolean);
  return [
    review.id,
    ...headerLines.map(line => `  ${sanitizeLine(line)}`),
    ...textLines.map(line => `  > ${line}`),
  ].join('\n');
}
