import { msg, translate, type Language, type Text } from '@erp/domain/core/text';
import { createContext, use, useCallback } from 'react';

/** Our own words in both languages, or the users' own as they typed them. */
export type Label = Text | string;

export const LanguageContext = createContext<Language>('vi');

export const useLanguage = () => use(LanguageContext);

export function useT() {
  const language = useLanguage();
  return useCallback((label: Label) => translate(label, language), [language]);
}

/** The parts that are there, with dots between. */
export function joined(...parts: (Label | null | undefined | false)[]): Text {
  const write = (language: Language) => parts.flatMap((part) => (part ? translate(part, language) : [])).join(' · ');
  return { vi: write('vi'), en: write('en') };
}

export const words = {
  add: msg('Thêm', 'Add'),
  all: msg('Tất cả', 'All'),
  amount: msg('Số tiền', 'Amount'),
  back: msg('Quay lại', 'Back'),
  cancel: msg('Hủy', 'Cancel'),
  choose: msg('Chọn', 'Choose'),
  clear: msg('Bỏ chọn', 'Clear'),
  close: msg('Đóng', 'Close'),
  date: msg('Ngày', 'Date'),
  discard: msg('Bỏ', 'Discard'),
  edit: msg('Sửa', 'Edit'),
  note: msg('Ghi chú', 'Note'),
  quantity: msg('Số lượng', 'Quantity'),
  remove: msg('Xóa', 'Remove'),
  retry: msg('Thử lại', 'Retry'),
  save: msg('Lưu', 'Save'),
  saved: msg('Đã lưu', 'Saved'),
  search: msg('Tìm kiếm', 'Search'),
  status: msg('Trạng thái', 'Status'),
  total: msg('Tổng', 'Total'),
};
