export const ABOUT_SECTIONS = [
  {
    label: 'Disclaimer',
    statements: [
      {
        icon: 'bank-off-outline',
        title: 'Independent',
        message:
          'Dawuro is not run by, endorsed by or linked to any government body.',
      },
      {
        icon: 'bullhorn-outline',
        title: 'No promise of action',
        message:
          'It provides no government service and does not promise that any authority will act. In an emergency, call 112.',
      },
      {
        icon: 'account-group-outline',
        title: 'Written by residents',
        message:
          'All content is submitted by users, for information and civic awareness only.',
      },
      {
        icon: 'hand-heart-outline',
        title: 'Report responsibly',
        message:
          'Post only what you have seen. Leave out faces, names, phone numbers and accusations.',
      },
    ],
  },
  {
    label: 'Your data',
    statements: [
      {
        icon: 'map-marker-check-outline',
        title: 'Only what is needed',
        message:
          'We collect only the data needed for reporting and notifications. Media and location are used only to give reports context.',
      },
      {
        icon: 'cash-off',
        title: 'Never sold',
        message: 'Your data is not sold. There are no adverts and no trackers.',
      },
      {
        icon: 'lock-outline',
        title: 'Yours to delete',
        message:
          'Your data is encrypted in transit, and you can ask for it to be deleted at any time.',
      },
    ],
  },
] as const;

export const CREDITS = [
  'Place names © GeoNames, CC BY 4.0 (modified).',
  'Inter typeface by Rasmus Andersson, SIL Open Font License 1.1.',
  'Material Design Icons by Pictogrammers, Apache License 2.0.',
];
