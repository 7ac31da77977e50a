import { fork } from 'node:child_process';

const HOST = new URL('socketHost.js', import.meta.url);
const HOST_OPTIONS = { execArgv: ['--max-semi-space-size=4'], serialization: 'advanced' };

/**
 * Commands for socketHost.js, which starts with the first socket, and again if it has died. It knows a socket by a
 * number. `onNews` gets `{greeted, pinged, closed}`, and `onLost` is called when every socket has gone.
 */
export function createSockets({ socketGreetingMs, socketSilenceMs }, { onNews, onLost }) {
  let host;
  let count = 0;
  // A host that can't be reached has died, which is dealt with once.
  const command = (message) => host?.send(message, () => {});

  function startHost() {
    const started = fork(HOST, HOST_OPTIONS).on('message', onNews);
    function lose(cause) {
      if (host !== started) return;
      host = null;
      onLost(cause);
    }
    return started.on('error', lose).on('disconnect', lose);
  }

  return {
    /** Rejects if there is no memory or file descriptor to start the host with. */
    async open({ method, url, headers }, link) {
      host ??= startHost();
      const request = { method, url, headers };
      const message = { name: 'open', id: ++count, request, socketGreetingMs, socketSilenceMs };
      // A server that knows of shared sockets stops waiting for its own requests when it closes.
      link.server = null;
      // Node would close this end only on the host's receipt, and might swallow the greeting meanwhile.
      host.send(message, link, { keepOpen: true }, () => link.destroy());
    },
    /** `additions` are fields to add to the message's `order`, one set for each socket. */
    tell: (ids, message, additions) =>
      ids.length > 0 && command({ name: 'tell', ids, text: JSON.stringify(message), additions }),
    close: (ids, code) => command({ name: 'close', ids, code }),
    stop() {
      const stopping = host;
      host = null;
      stopping?.disconnect();
    },
  };
}
