import { createFailure } from '../utils/result';
import { createNoticeStore } from './noticeStore';

test('a failed result is shown with its reason', () => {
  const notices = createNoticeStore();
  expect(notices.reportResult(createFailure('Enter a name.'))).toBe(false);
  expect(notices.getState().notice.message).toBe('Enter a name.');
});

test('dismissing a replaced notice keeps the newer one', () => {
  const notices = createNoticeStore();
  notices.showNotice('First');
  const { id } = notices.getState().notice;
  notices.showNotice('Second');
  notices.dismissNotice(id);
  expect(notices.getState().notice.message).toBe('Second');
});
