import './preview.css';

import { registerRootComponent } from 'expo';

import { createApp } from '@/app';

import { previewAdapters } from './adapters';
import { applyFontScale } from './font-scale';

applyFontScale(Number(localStorage.getItem('device:fontScale') ?? 1));
registerRootComponent(createApp(previewAdapters));
