import { act, renderHook } from '@testing-library/react-native';
import { usePhotoPaging } from '../../../src/hooks/media/usePhotoPaging';

it('requests a failed photo again after its report is hidden and restored', () => {
  const photo = { id: 'a', uri: '/a.jpg' };
  const { result, rerender } = renderHook(photos => usePhotoPaging(photos), {
    initialProps: [photo],
  });
  act(() => result.current.markUriFailed(photo.uri));

  rerender([{ ...photo, uri: '/a.jpg?signature=1' }]);
  rerender([photo]);

  expect(result.current.getLoadState(photo)).toBe('requested');
});
