import { createAssistantClient } from '../assistant/assistantClient';
import { createConsentGate } from '../assistant/consentGate';
import { createConversation } from '../assistant/conversation';
import { createDraftSession } from '../assistant/draftSession';
import { createRecordingStore } from '../assistant/recordingStore';
import { createContactService } from '../contacts/contactService';
import { applyMigrations, createDatabase } from '../db/createDatabase';
import { createI18n } from '../i18n/createI18n';
import { api } from '../redux/api';
import { createStore, observeStore } from '../redux/createStore';
import { createRecordSync } from '../sync/recordSync';
import { createVocabulary } from '../sync/vocabulary';
import { createWatchFeed } from '../sync/watchFeed';
import { createWorkspaceSession } from '../sync/workspaceSession';
import { createWorkspaceSocket } from '../sync/workspaceSocket';
import { createTaskService } from '../tasks/taskService';
import { createVoiceService } from '../voice/voiceService';
import { createBackgroundFlush } from './backgroundFlush';
import { createLanguageSync } from './languageSync';

/** A factory can use the modules listed before it. A module's optional `startModule()` returns its stop functions. */
const MODULE_FACTORIES = {
  language: createLanguageSync,
  consent: createConsentGate,
  session: createWorkspaceSession,
  socket: createWorkspaceSocket,
  vocabulary: createVocabulary,
  assistant: createAssistantClient,
  tasks: createTaskService,
  recordSync: createRecordSync,
  draft: createDraftSession,
  contacts: createContactService,
  recordings: createRecordingStore,
  conversation: createConversation,
  watch: createWatchFeed,
  voice: createVoiceService,
  backgroundFlush: createBackgroundFlush,
};

async function startRuntime(database, { services, migrationScripts, onError, onRestart }) {
  await applyMigrations(database, migrationScripts);
  let isStopped = false;
  const runtime = { services, database, restart: onRestart, reportError: (error) => !isStopped && onError(error) };
  const { store, persistor } = await createStore(runtime);
  Object.assign(runtime, {
    store,
    persistor,
    i18n: createI18n(services.getSystemLanguage()),
    select: (selector) => selector(store.getState()),
    observe: (selector, listener) => observeStore(store, selector, listener),
    invalidateTags: (tags) => store.dispatch(api.util.invalidateTags(tags)),
  });
  for (const [name, createModule] of Object.entries(MODULE_FACTORIES)) runtime[name] = createModule(runtime);
  const stopFunctions = Object.keys(MODULE_FACTORIES).flatMap((name) => runtime[name].startModule?.() ?? []);

  runtime.stop = async function stopRuntime() {
    if (isStopped) return;
    isStopped = true;
    // An open database cannot be deleted, so a module that fails to stop must not keep it open.
    await Promise.allSettled(stopFunctions.reverse().map(async (stopModule) => stopModule()));
    await persistor.flush();
    persistor.pause();
    await database.close();
  };
  return runtime;
}

/** Opens the stores and starts everything that lives outside React. `options.onError` receives background failures. */
export async function createRuntime(options) {
  const database = createDatabase(await options.services.sqlite.open());
  try {
    return await startRuntime(database, options);
  } catch (error) {
    await database.close();
    throw error;
  }
}
