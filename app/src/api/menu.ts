import type { Menu } from '@burger/domain';
import { api } from './client';

export const fetchMenu = (): Promise<Menu> => api.get('/menu');
