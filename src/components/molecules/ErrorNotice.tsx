import {Notice, type NoticeProps} from './Notice';

export function ErrorNotice(props: Omit<NoticeProps, 'tone' | 'icon'>) {
  return <Notice tone="negative" icon="alert-circle-outline" {...props} />;
}
