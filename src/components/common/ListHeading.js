import React from 'react';
import {Section} from './Section';

export const getEntryKey = entry => entry.key;
export const getEntryType = entry => (entry.heading ? 'heading' : 'row');

/** A heading between the rows of a list whose entries are `{key, heading}` or `{key, …row}`. */
export function ListHeading({heading}) {
  return <Section title={heading} />;
}
