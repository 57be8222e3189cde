import vaccines from '../../../apps/api/hoofnote/guides/content/vaccines.json';

export interface Vaccine {
  /** Stored on health events, so a released name never changes. */
  name: string;
  group: 'core' | 'riskBased' | 'combination';
  diseases: string[];
  /** A combination has the shortest interval of its parts. */
  frequency: 'annual' | 'biannual';
  aliases: string[];
}

export const VACCINES = vaccines as Vaccine[];
