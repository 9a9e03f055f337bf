export interface RpmCorrection {
  rpm: number;
  offsetPct: number;
}

export interface SpoofSettings {
  enabled: boolean;
  throttleCap: number;
  rpmCorrection: RpmCorrection[];
}
