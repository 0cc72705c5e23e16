import {setUpServer} from '../store/setUpServer';
import {checkHistories} from './checkHistories';

const HISTORY_COUNT = 30;

const server = setUpServer();

it('three devices converge and lose or duplicate no saved record', async () => {
  await expect(checkHistories(server, HISTORY_COUNT)).resolves.toBeUndefined();
});
