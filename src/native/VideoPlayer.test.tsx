import {render} from '@testing-library/react-native';
import Video from 'react-native-video';

import {VideoPlayer} from './VideoPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));

it('passes the URL, label and callbacks to a player with system controls', async () => {
  const props = {
    accessibilityLabel: 'Breathing pacer',
    onLoad: jest.fn(),
    onError: jest.fn(),
  };

  await render(<VideoPlayer url="https://example.com/pacer.mp4" {...props} />);

  expect(jest.mocked(Video).mock.lastCall?.[0]).toMatchObject({
    source: {uri: 'https://example.com/pacer.mp4'},
    controls: true,
    ...props,
  });
});
