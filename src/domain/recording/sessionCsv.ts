import type { Sample } from './session';

export const SESSION_CSV_HEADER = 't_ms,rpm,tps_pct,afr,clt_c,iat_c\n';

/** Every field is a number or null, so none needs quoting. `join` writes null as an empty field. */
export function formatCsvRows(samples: Sample[]): string {
  return samples
    .map(({ t, rpm, tpsPct, afr, coolantC, intakeC }) => {
      return `${[t, rpm, tpsPct, afr, coolantC, intakeC].join(',')}\n`;
    })
    .join('');
}
