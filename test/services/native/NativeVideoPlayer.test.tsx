import { render, screen } from '@testing-library/react-native';
import NativeVideoPlayer from '../../../src/services/native/NativeVideoPlayer';

jest.mock('react-native-video', () => 'Video');

it('plays the URI with the platform controls', () => {
  render(<NativeVideoPlayer uri="file:///a.mp4" />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///a.mp4' },
    controls: true,
  });
});

it.each([
  ['onLoad', { duration: 18 }],
  ['onError', { error: { errorString: 'ERROR_CODE_IO_BAD_HTTP_STATUS' } }],
  ['onError', { error: { code: -1100, domain: 'NSURLErrorDomain' } }],
])('calls %s without the platform payload %j', (propName, payload) => {
  const handler = jest.fn();
  render(
    <NativeVideoPlayer uri="file:///a.mp4" {...{ [propName]: handler }} />,
  );

  screen.root.props[propName](payload);

  expect(handler).toHaveBeenCalledWith();
});
