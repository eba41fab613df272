export interface LicenseNotice {
  name: string;
  /** The licence's identifier, such as MIT. */
  license: string;
  /** Empty for a package that ships no licence file. */
  text: string;
}
