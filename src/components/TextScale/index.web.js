import {useState} from 'react';

const DEFAULT_FONT_SIZE = 16;
const browserScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export const useSystemTextScale = () => useState(browserScale)[0];
