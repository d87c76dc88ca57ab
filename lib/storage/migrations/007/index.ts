import batch from './batch';
import downloads from './downloads';
import library from './library';
import page from './page';
import records from './records';
import sites from './sites';

export default [page, batch, downloads, library, records, sites].join(';');
