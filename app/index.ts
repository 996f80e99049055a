// First, because the web build takes this file's first import for the script that runs early.
import './src/headStart';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
