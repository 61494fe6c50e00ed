import './global.css';
import { registerRootComponent } from 'expo';
import { createAdapters } from '@/adapters';
import { App } from '@/app/App';

const adapters = createAdapters();

registerRootComponent(() => <App adapters={adapters} />);
