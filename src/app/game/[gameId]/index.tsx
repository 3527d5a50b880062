import { GameLoader } from '@/components/GameLoader';
import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ GameScreen, GameTimeCard }) => (
  <GameLoader>
    {(record) => <GameScreen record={record} playingTimeCard={<GameTimeCard record={record} />} />}
  </GameLoader>
));
