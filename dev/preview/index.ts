import './preview.css';

import { registerRootComponent } from 'expo';

import { createApp } from '@/app';

import { previewAdapters } from './adapters';

registerRootComponent(createApp(previewAdapters));
