interface NoticeAction {
  label: string;
  onPress(): void;
}

export interface Notice {
  tone: 'info' | 'success' | 'warning';
  message: string;
  actions?: NoticeAction[];
}
