import extractions from './001-extractions';
import batch from './002-batch';
import library from './003-library';
import sync from './004-sync';
import searchParts from './005-search-parts';
import leanerSearch from './006-leaner-search';

/** The database's format version is the number of these that have run. A released one is never changed. */
export const MIGRATIONS = [extractions, batch, library, sync, searchParts, leanerSearch];
