import downloads from './downloads';
import library from './library';
import page from './page';
import records from './records';

export default [page, downloads, library, records].join(';');
