// These functions run inside the page, so they can use nothing from this module.

/** The texts that a user can see and a screen reader can reach, one for each block. */
export function readLines(root) {
  const blocks = new Map();
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const block = walker.currentNode.parentElement.closest(':not(span)');
    if (block.closest('[aria-hidden=true], [inert], textarea') || !block.checkVisibility())
      continue;
    blocks.set(block, (blocks.get(block) ?? '') + walker.currentNode.textContent);
  }
  return [...blocks.values()].map(line => line.replace(/\s+/g, ' ').trim());
}

/** Notes each change to a live region, as a confirmation may be gone before a test looks. */
export function recordAnnouncements() {
  window.announcements = [];
  new MutationObserver(changes => {
    for (const { target } of changes) {
      const region = (target.closest ? target : target.parentElement)?.closest('[aria-live]');
      const text = region?.innerText?.replace(/\s+/g, ' ').trim();
      if (text) window.announcements.push(text);
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

export function recordNotifications() {
  window.notifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.notifications.push(this);
    }
  };
}

/** Swaps the statements that `storage-faults.ts` names on their way to SQLite. */
export function obeyStorageFaults() {
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    const fault = JSON.parse(sessionStorage.getItem('storage-fault'));
    const sql = message.payload?.sql;
    if (fault && sql && new RegExp(fault.pattern, 'i').test(sql)) message.payload.sql = fault.sql;
    post.call(this, message);
  };
}
