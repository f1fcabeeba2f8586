import type { ImageSourcePropType } from 'react-native';
import { getPinImage, type PinImage } from '../../assets/pins';
import type { Tone } from '../../config/theme';
import type { IconName } from '../ui/Icon';

export type OnboardingContent = {
  image: ImageSourcePropType;
  pin?: PinImage;
  caption: { icon: IconName; tone: Tone; title: string; subtitle: string };
  title: string;
  body?: string;
  rules?: string[];
};

export const ONBOARDING_CARDS: OnboardingContent[] = [
  {
    image: require('../../assets/onboarding/road.jpg'),
    pin: getPinImage(
      { status: 'acknowledged_by_community', category: 'road' },
      true,
    ),
    caption: {
      icon: 'account-group',
      tone: 'warning',
      title: '5 neighbours confirmed',
      subtitle: 'Pothole near the trotro station',
    },
    title: 'See it. Report it.\nFollow it together.',
    body: 'Share a photo, video or voice note of a problem in your area, and hear when something changes.',
  },
  {
    image: require('../../assets/onboarding/drainage.jpg'),
    caption: {
      icon: 'bank-off-outline',
      tone: 'info',
      title: 'Not a government service',
      subtitle: 'Every report is from a resident',
    },
    title: 'Independent.\nMade for you.',
    body: 'Dawuro is not run by, endorsed by or linked to any government body. It cannot promise that any authority will act. Reports are for information and civic awareness only.',
  },
  {
    image: require('../../assets/onboarding/road_resolved.jpg'),
    caption: {
      icon: 'phone-alert',
      tone: 'danger',
      title: 'In an emergency, call 112',
      subtitle: 'Dawuro cannot send help',
    },
    title: 'Report with care.',
    rules: [
      'Report only what you have seen.',
      'Keep out faces, names and number plates.',
      'No insults, blame or adverts.',
    ],
  },
];
