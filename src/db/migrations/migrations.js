// drizzle-kit generates this file, which bundles the SQL scripts.

import journal from './meta/_journal.json';
import m0000 from './0000_first_release.sql';
import m0001 from './0001_row_targets.sql';
import m0002 from './0002_versions_and_write_log.sql';

export default { journal, migrations: { m0000, m0001, m0002 } };
