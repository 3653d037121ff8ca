// Import first. Installs React Native's XMLHttpRequest, AbortController and URL in place of Node's,
// and deletes the globals that Hermes lacks.
import 'react-native/Libraries/Core/setUpXHR';

delete globalThis.TextDecoder;
delete globalThis.structuredClone;
delete globalThis.crypto;
