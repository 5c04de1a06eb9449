import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app';
import { documentDirectory } from '@/device/document-directory';
import { createPhoneDevice } from '@/device/phone-device';
import { createFileRepository } from '@/storage/file-repository';

const repository = createFileRepository(documentDirectory);
const device = createPhoneDevice();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { repository, device }));
