import { screen } from '@testing-library/react-native';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { buildTimelineEntry, renderReport } from '../../support/activity';
import { mockRoute } from '../../support/apiServer';
import { buildUser } from '../../support/factories';
import { MODERATOR } from '../../support/moderation';
import { pressButton, pressDialogButton } from '../../support/userActions';

const SAFETY_ACTION_LABEL =
  /^(Flag|Block|Hide report|Hide comment|Restore|Suspend|Mark duplicate)\b/;
const RESIDENT = buildUser();

async function openReportMenu(user, reportFields = {}) {
  await renderReport(reportFields, { user });
  await pressButton('More options');
}

it.each([
  ['a resident', RESIDENT, {}, ['Flag report', 'Block Kofi A.']],
  [
    'a resident, on an anonymous report',
    RESIDENT,
    { anonymous: true, authorName: 'Community member' },
    ['Flag report', 'Block this report'],
  ],
  ['the author', RESIDENT, { isAuthor: true }, []],
  [
    'a moderator',
    MODERATOR,
    {},
    [
      'Flag report',
      'Block Kofi A.',
      'Mark duplicate of…',
      'Hide report',
      'Suspend author',
    ],
  ],
  [
    'a moderator, on a hidden report',
    MODERATOR,
    { status: 'hidden' },
    ['Restore report', 'Suspend author'],
  ],
])(
  'lists only the safety actions that are allowed to %s',
  async (_, user, fields, expected) => {
    await openReportMenu(user, fields);

    const labels = screen.queryAllByText(SAFETY_ACTION_LABEL);

    expect(labels.map(label => label.props.children)).toEqual(expected);
  },
);

it('asks a guest to sign in before flagging', async () => {
  await openReportMenu(undefined);

  await pressButton(/^Flag report/);

  expect(rootNavigation.getCurrentRoute().name).toBe('SignIn');
});

it.each([
  ['keeps the report open after blocking a commenter', false, 'ReportDetail'],
  ['closes the report after blocking its author', true, 'Explore'],
])('%s', async (_, isByReporter, expectedRouteName) => {
  mockRoute('POST /me/blocks');
  await renderReport({}, { entries: [buildTimelineEntry({ isByReporter })] });

  await pressButton(/, options$/);
  await pressButton(/^Block Efua M\./);
  await pressDialogButton('Block Efua M.?', 'Block');

  await screen.findByText(/^Blocked\./);
  expect(rootNavigation.getCurrentRoute().name).toBe(expectedRouteName);
});
