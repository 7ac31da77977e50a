import { registerRootComponent } from 'expo';
import { App } from './App';
import { services } from './services';
import { runInBackground } from './services/backgroundTask';
import { createStore } from './store/createStore';
import { standBy } from './store/live/goLive';
import { replayInBackground } from './store/session/signIn';

const store = createStore(services);

store.dispatch(standBy(store));
runInBackground(() => store.dispatch(replayInBackground()));
registerRootComponent(() => <App store={store} />);
