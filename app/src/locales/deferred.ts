// The areas that sign-in, Menu and Item never show. On the web they arrive with the screens that use them.
import { ar } from './ar/deferred';
import { en } from './en/deferred';
import { i18n } from './translator';

i18n.store({ ar, en });
