import NativeFormData from 'react-native/Libraries/Network/FormData';

// axios reads this global when it loads, so import this file before the API.
global.FormData = NativeFormData;
