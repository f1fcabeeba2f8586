import Notice from '../ui/Notice';

type Props = { isAnonymous: boolean };

/** Says what other people will see of an update. */
export default function PublicUpdateNotices({ isAnonymous }: Props) {
  return (
    <>
      {isAnonymous && (
        <Notice
          icon="incognito"
          message="Your name stays hidden. Others will see “Community member”."
        />
      )}
      <Notice
        icon="shield-check-outline"
        message="Everyone can read this. Leave out other people’s names, faces and phone numbers."
      />
    </>
  );
}
