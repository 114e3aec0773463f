export function onReconnect(listener: () => void): () => void {
  const handleOnline = () => listener();
  window.addEventListener('online', handleOnline);
  return () => window.removeEventListener('online', handleOnline);
}
