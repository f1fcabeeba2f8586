import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';
import MediaCarousel from '../../../src/components/media/MediaCarousel';
import { API_BASE_URL } from '../../support/apiServer';
import { buildMedia } from '../../support/factories';
import { pressButton } from '../../support/userActions';
import {
  leaveScreen,
  renderInScreen,
  setOnline,
} from '../../support/renderInScreen';

const PHOTOS = ['a', 'b', 'c'].map(id =>
  buildMedia({ id, remoteUrl: `/${id}.jpg`, thumbUrl: `/${id}/thumb.jpg` }),
);
const VIDEO = buildMedia({ kind: 'video', durationS: 12, bytes: 3_670_016 });

function getImagePaths() {
  return screen
    .UNSAFE_getAllByType(Image)
    .map(image => image.props.source.uri.replace(API_BASE_URL, ''));
}

function scrollToPhoto(index: number) {
  fireEvent.scroll(screen.getByRole('button', { name: 'View photo 1 of 3' }), {
    nativeEvent: {
      contentOffset: { x: index * Dimensions.get('window').width },
    },
  });
}

function failPhoto() {
  fireEvent(
    screen.getByTestId('full-size-photo', { includeHiddenElements: true }),
    'error',
  );
}

describe('photos', () => {
  beforeEach(() => {
    renderInScreen(<MediaCarousel media={PHOTOS} />);
  });

  it('downloads only the photo on screen', () => {
    expect(getImagePaths()).toEqual(['/a/thumb.jpg', '/a.jpg']);
  });

  it('downloads a photo once it is scrolled to', () => {
    scrollToPhoto(1);

    expect(getImagePaths()).toContain('/b.jpg');
  });

  it('counts the current photo', () => {
    scrollToPhoto(2);

    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  });

  it('opens the viewer at the pressed photo', async () => {
    await pressButton('View photo 2 of 3');

    expect(screen.getByLabelText('Photo viewer')).toHaveTextContent(/2 \/ 3/);
  });

  it('keeps the thumbnail when the photo fails', () => {
    failPhoto();

    expect(getImagePaths()).toEqual(['/a/thumb.jpg']);
  });

  it('requests a failed photo again on Retry', async () => {
    failPhoto();

    await pressButton('Retry photo');

    expect(getImagePaths()).toContain('/a.jpg');
  });

  it('requests a failed photo again on reconnection', async () => {
    await setOnline(false);
    failPhoto();

    await setOnline(true);

    expect(getImagePaths()).toContain('/a.jpg');
  });
});

describe('video', () => {
  it('shows its duration and size', () => {
    renderInScreen(<MediaCarousel media={[VIDEO]} />);

    expect(screen.getByText('0:12 · 3.5 MB')).toBeOnTheScreen();
  });

  it('mounts no player before it is pressed', () => {
    renderInScreen(<MediaCarousel media={[VIDEO]} />);

    expect(screen.queryByTestId('video-player')).toBeNull();
  });

  it('mounts the player when it is pressed', async () => {
    renderInScreen(<MediaCarousel media={[VIDEO]} />);

    await pressButton(/Play video/);

    expect(screen.getByTestId('video-player')).toBeOnTheScreen();
  });

  it('stops when its screen is left', async () => {
    renderInScreen(<MediaCarousel media={[VIDEO]} />);
    await pressButton(/Play video/);

    await leaveScreen();

    expect(
      screen.queryByTestId('video-player', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('offers Retry when the player fails', async () => {
    const { VideoPlayer } = renderInScreen(<MediaCarousel media={[VIDEO]} />);
    await pressButton(/Play video/);

    act(() => screen.UNSAFE_getByType(VideoPlayer).props.onError());

    expect(
      screen.getByRole('button', { name: 'Retry video' }),
    ).toBeOnTheScreen();
  });

  it('says that it needs a connection when offline', async () => {
    renderInScreen(<MediaCarousel media={[VIDEO]} />);

    await setOnline(false);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This video needs a connection',
    );
  });
});
