import type { ReportCategory, LocationSource } from '../api/generated';
import type { Coordinates } from './geo';
import type { LocalMedia } from './media';

export type ReportLocation = Coordinates & {
  accuracyM: number | null;
  locationSource: LocationSource;
};

export type ReportDetails = {
  category: ReportCategory;
  title: string;
  description: string;
  anonymous: boolean;
};

export type DraftStep = 'media' | 'location' | 'details' | 'review';

export type Draft = {
  reportId: string;
  step: DraftStep;
  media: LocalMedia[];
  location: ReportLocation | null;
  details: Partial<ReportDetails>;
};
