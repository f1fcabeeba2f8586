/** Reloads the page whenever Metro rebuilds the preview's bundle. */
export function startLiveReload(): void {
  const { host, origin } = window.location;
  const entryPoints = [`${origin}/dev/preview/main.bundle?platform=web`];
  const socket = new WebSocket(`ws://${host}/hot`);
  socket.onopen = () =>
    socket.send(JSON.stringify({ type: 'register-entrypoints', entryPoints }));
  socket.onmessage = ({ data }) => {
    const { type, body } = JSON.parse(data);
    if (type === 'update' && !body.isInitialUpdate && body.modified.length) {
      window.parent.location.reload();
    }
  };
}
